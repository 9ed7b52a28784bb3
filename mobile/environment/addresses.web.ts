/** The server that serves the web build is also its API. */
export const apiUrl = window.location.origin;

/** The server writes this tag into the page when ANONYMOUS_URL is set. */
export const anonymousUrl = document.querySelector<HTMLMetaElement>('meta[name="anonymous-url"]')?.content ?? apiUrl;
