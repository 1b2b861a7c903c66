export const InvitationCards = () => null;
