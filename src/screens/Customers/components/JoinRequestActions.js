export const JoinRequestActions = () => null;
