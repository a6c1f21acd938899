import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { ColorsProvider } from "../src/design-system";
import { DevApp } from "./DevApp";
import { createDevStore } from "./devStore";

// Each module imports code that throws on the other platform.
const { createDevServices } =
  Platform.OS === "web"
    ? (require("./browser/createDevServices") as typeof import("./browser/createDevServices"))
    : (require("./device/createDevServices") as typeof import("./device/createDevServices"));

const devStore = createDevStore();
const services = createDevServices(devStore);

registerRootComponent(() => createElement(ColorsProvider, null, createElement(DevApp, { services, devStore })));
