export const PORTS = { server: 3000, metro: 8081, preview: 8082 };
