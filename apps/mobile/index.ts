import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createServices } from "./src/createServices";
import { readBuildConfig } from "./src/platform/device/buildConfig";
import { createDeviceAdapters } from "./src/platform/device/createDeviceAdapters";
import { registerBackgroundHandlers } from "./src/sync/registerBackgroundHandlers";

const services = createServices(createDeviceAdapters(readBuildConfig()));

registerBackgroundHandlers(services);
registerRootComponent(() => createElement(App, { services }));
