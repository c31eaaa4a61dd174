/** The dev server's address. End-to-end tests set it at run time, so one export serves any port. */
export const apiUrl =
  localStorage.getItem('dev.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
