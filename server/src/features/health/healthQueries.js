export const pingDatabase = db => db.query('SELECT 1');
