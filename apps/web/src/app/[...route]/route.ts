function handle(request: Request): Promise<Response> {
  return globalThis.relay.handle(request);
}

export {
  handle as DELETE,
  handle as GET,
  handle as OPTIONS,
  handle as POST,
  handle as PUT,
};
