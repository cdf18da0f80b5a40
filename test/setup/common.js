import { configureGlobal } from "fast-check";
import failOnConsole from "jest-fail-on-console";

configureGlobal({ seed: 20270108 });

failOnConsole();

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Tests inject failures on purpose. Any other warning or error fails the test that prints it.
jest.mock("../../app/utils/logError");
