export const apiUrl = `${location.origin}/api`;
