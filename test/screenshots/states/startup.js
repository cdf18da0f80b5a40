export const states = [
  { name: "startup-newer-schema", scenario: { newerSchema: true }, audience: "child" },
];
