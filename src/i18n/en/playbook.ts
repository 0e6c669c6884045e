export const playbook = {};
