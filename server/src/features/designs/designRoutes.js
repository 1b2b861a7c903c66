export const registerDesignRoutes = () => {};
