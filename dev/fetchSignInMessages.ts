type SignInMessage = { to: string; code: string };

/** Returns the messages in the development SMTP sink that contain a code, newest first. */
export async function fetchSignInMessages(mailUrl: string): Promise<SignInMessage[]> {
  const response = await fetch(`${mailUrl}/messages`);
  const messages: { to: string; code: string | null }[] = await response.json();
  return messages.filter((message): message is SignInMessage => Boolean(message.code));
}
