import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import type { Device } from "@/services/device/device";
import { type Answer, failureFrom, UNREACHABLE } from "./answer";

const TIMEOUT_MS = 20_000;

/** What counts as a success: JSON of a known shape, or whatever a function makes of the response (undefined for none). */
export type Expected<Data> = z.ZodType<Data> | ((response: AxiosResponse<unknown>) => Data | undefined);

/** Never throws. */
export type Ask = <Data>(request: AxiosRequestConfig, expected: Expected<Data>) => Promise<Answer<Data>>;

/** For a reply with no body. A sign-in page answers 200, never 202 or 204. */
export const noContent = ({ status }: AxiosResponse<unknown>): true | undefined =>
  status === 202 || status === 204 || undefined;

/** Our errors are JSON, also when a file was asked for. Undefined if these bytes are anything else. */
const jsonIn = async (file: Blob | ArrayBuffer): Promise<unknown> => {
  try {
    return JSON.parse(file instanceof Blob ? await file.text() : new TextDecoder().decode(file));
  } catch {
    return undefined;
  }
};

export const httpClient = (baseURL: string, { httpAdapter }: Pick<Device, "httpAdapter">): Ask => {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    // React Native sends cookies unless told not to.
    withCredentials: false,
    validateStatus: null,
    ...(httpAdapter && { adapter: httpAdapter }),
  });
  return async (request, expected) => {
    const response = await http.request<unknown>(request).catch(() => null);
    if (!response) return UNREACHABLE;
    const { status, data: body, headers } = response;
    if (status >= 300) {
      const said = request.responseType ? await jsonIn(body as Blob | ArrayBuffer) : body;
      return failureFrom(status, said, Number(headers["retry-after"]) || 0);
    }
    const data = typeof expected === "function" ? expected(response) : expected.safeParse(body).data;
    return data === undefined ? UNREACHABLE : { kind: "ok", data };
  };
};
