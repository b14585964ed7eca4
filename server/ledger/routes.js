export default async function ledgerRoutes() {}
