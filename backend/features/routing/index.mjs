export const createFeature = () => ({});
