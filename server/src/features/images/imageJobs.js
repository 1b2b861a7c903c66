export const imageJobs = [];
