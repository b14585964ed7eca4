export default async function adminRoutes() {}
