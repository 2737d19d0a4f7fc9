export interface WidgetItem {
  symbol: string;
  /** Calendar date, YYYY-MM-DD. */
  date: string;
  /** Display text, such as "Earnings · Before open". */
  detail: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface WidgetPayload {
  /** Sorted by date. It holds more than the widget shows, so that rows refill as dates pass. */
  items: WidgetItem[];
}

export interface WidgetPublisher {
  /** Writes the shared cache and redraws the home screen widget. */
  publish(payload: WidgetPayload): Promise<void>;
}
