import { deviceParts } from "@/device/device-parts";
import { startApp } from "@/shell/start-app";

startApp(deviceParts);
