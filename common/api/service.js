export const serviceApi = (http) => ({
  facts: () => http.get("/service")
});
