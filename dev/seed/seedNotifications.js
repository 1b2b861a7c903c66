export const seedNotifications = async () => {};
