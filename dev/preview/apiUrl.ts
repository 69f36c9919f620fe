/// <reference types="vite/client" />

/** The browser tests pass `apiUrl` in the query string, because each worker has its own server. */
export const API_URL =
  new URLSearchParams(window.location.search).get('apiUrl') ??
  `http://127.0.0.1:${import.meta.env.VITE_API_PORT || 3000}`;
