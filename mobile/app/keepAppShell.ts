/** An installed app already opens with no signal. */
export const keepAppShell = (): void => undefined;
