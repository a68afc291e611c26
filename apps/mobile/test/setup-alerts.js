// Mocks of the notification and background task modules.
jest.mock("expo-notifications", () => require("./alert-system").notifications);
jest.mock("expo-task-manager", () => require("./alert-system").taskManager);
jest.mock(
  "expo-background-task",
  () => require("./alert-system").backgroundTask,
);

beforeEach(() => require("./alert-system").resetSystem());
