import type {ApiClient} from './client';
import type {Attachment, CatalogueResponse} from './types';

// The full catalogue takes about two minutes on a 2G connection.
const DOWNLOAD_TIMEOUT_MILLISECONDS = 180_000;

/** Fetches the changes after the cursor `since`, or the whole catalogue without it. */
export function fetchCatalogue(client: ApiClient, since?: string): Promise<CatalogueResponse> {
  return client.sendRequest({
    url: '/catalogue',
    params: {since},
    timeout: DOWNLOAD_TIMEOUT_MILLISECONDS,
  });
}

export function getCatalogueEventsUrl(client: ApiClient): string {
  return `${client.baseUrl.replace(/^http/, 'ws')}/catalogue/events`;
}

export function getAttachmentUrl(client: ApiClient, attachment: Attachment): string {
  return `${client.baseUrl}/catalogue/attachments/${attachment.id}`;
}
