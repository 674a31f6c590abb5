export interface PushNotification {
  title: string;
  body: string;
  /** The app path that it is about, such as `orders/<id>`. */
  link: string;
  /** True when the user tapped it outside the app; false when it arrived with the app open. */
  tapped: boolean;
}

/** What an operator's push vendor is wrapped in, and handed to `createApp`. */
export interface PushService {
  /** Called after each sign-in, to ask for permission and enrol this device. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onNotification(listener: (notification: PushNotification) => void): () => void;
}
