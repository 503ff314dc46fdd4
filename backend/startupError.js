/** A problem that whoever runs the server can put right, shown without a stack trace. */
export class StartupError extends Error {}
