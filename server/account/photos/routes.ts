import type { App } from "../../http/createApp";
import type { Services } from "../../services";

export const photoRoutes = (_app: App, _services: Services): void => undefined;
