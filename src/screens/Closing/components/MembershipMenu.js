export const MembershipMenu = () => null;
