@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser a covered screen loses its size, so its lists would find room for every row and draw them all. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
