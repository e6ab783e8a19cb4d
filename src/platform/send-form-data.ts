import type { FormUpload } from './media';

/** Posts `form` with XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendFormData(
  form: FormData,
  { url, headers, onProgress, signal }: FormUpload,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new Error(`Upload to ${url} was aborted`));
      return;
    }

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }

    request.upload.onprogress = (event) => {
      if (event.lengthComputable) {
        onProgress?.(event.loaded / event.total);
      }
    };
    request.onload = () =>
      resolve(new Response(request.responseText, { status: request.status }));
    request.onerror = () => reject(new TypeError(`Upload to ${url} failed`));
    request.onabort = () => reject(new Error(`Upload to ${url} was aborted`));
    signal?.addEventListener('abort', () => request.abort());

    request.send(form);
  });
}

/** Creates a form with the text fields, which the server reads before the files. */
export function createFormData(fields: FormUpload['fields']): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }

  return form;
}
