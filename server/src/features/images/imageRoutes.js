export const registerImageRoutes = () => {};
