import { readConfig } from "../config";
import { openServices, type Services } from "../services";

export async function withServices<Result>(
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices(readConfig(process.env));
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}
