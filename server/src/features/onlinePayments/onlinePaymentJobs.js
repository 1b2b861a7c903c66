export const onlinePaymentJobs = [];
