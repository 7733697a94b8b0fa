import type { Endpoint } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { findEndpoint } from './handles.decorator';

export interface ServedEndpoint {
  endpoint: Endpoint;
  handle: (call: object) => unknown;
}

/** Lists the routes that the controllers serve. */
@Injectable()
export class EndpointDirectory {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  list(): ServedEndpoint[] {
    return this.discovery.getControllers().flatMap(({ instance }) => {
      const controller = instance as Record<string, ServedEndpoint['handle']>;
      return this.scanner.getAllMethodNames(controller).flatMap((name) => {
        const endpoint = findEndpoint(controller[name]);
        return endpoint ? { endpoint, handle: controller[name].bind(controller) } : [];
      });
    });
  }
}
