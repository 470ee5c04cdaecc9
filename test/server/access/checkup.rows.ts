export const rpcs = { database_checkup: { allowed: [] } };

export const functions = { 'GET checkup': { allowed: [] } };
