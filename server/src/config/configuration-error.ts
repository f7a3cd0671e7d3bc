/** A fault that the operator can correct. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}
