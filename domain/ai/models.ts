const NOT_FOR_CHAT =
  /embed|rerank|moderation|guard|whisper|tts|audio|realtime|transcribe|image|dall-e|sora|davinci|babbage/i;

/** Capable and moderately priced families, in order of preference. The user pays for each reply. */
const PREFERRED = [/claude-sonnet/, /gpt-[\d.]+-mini$/, /claude-haiku/, /gpt-[\d.]+o?$/];

/** The models that can hold a conversation, with the one to start with first. */
export function chatModels(newestFirst: string[]): string[] {
  const models = newestFirst.filter((model) => !NOT_FOR_CHAT.test(model));
  const [preferred] = PREFERRED.flatMap((family) => models.filter((model) => family.test(model)));
  return [...new Set(preferred ? [preferred, ...models] : models)];
}
