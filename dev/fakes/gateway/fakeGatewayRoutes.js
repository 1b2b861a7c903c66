export const registerFakeGatewayRoutes = () => {};
