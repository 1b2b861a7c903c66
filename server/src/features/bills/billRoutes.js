export const registerBillRoutes = () => {};
