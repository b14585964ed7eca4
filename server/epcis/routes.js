export default async function epcisRoutes() {}
