export const SettlementCard = () => null;
