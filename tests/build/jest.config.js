module.exports = { rootDir: "../..", roots: ["<rootDir>/tests/build"], testTimeout: 600_000 };
