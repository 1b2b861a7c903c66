export const registerCorrectionRoutes = () => {};
