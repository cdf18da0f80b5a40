import { validateSupportRequest } from "./supportRequest";

describe("validateSupportRequest", () => {
  test.each([10, 5000])("accepts a message of %i characters", (length) => {
    expect(validateSupportRequest({ topic: "idea", message: "a".repeat(length) })).toEqual({});
  });

  test.each([
    ["messageMissing", " \n "],
    ["messageTooShort", "  123456789  "],
    ["messageTooLong", "a".repeat(5001)],
  ])("returns %s for the trimmed message", (errorCode, message) => {
    expect(validateSupportRequest({ topic: "idea", message })).toEqual({ message: errorCode });
  });

  test("reports every invalid field", () => {
    expect(validateSupportRequest({ topic: null, message: "" })).toEqual({
      topic: "topicMissing",
      message: "messageMissing",
    });
  });
});
