export const deletionJobs = [];
