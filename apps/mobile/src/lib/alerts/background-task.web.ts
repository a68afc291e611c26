export async function registerTask(): Promise<boolean> {
  return false;
}
