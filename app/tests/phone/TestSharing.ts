import type { Sharing } from '../../src/types/files';

export class TestSharing implements Sharing {
  readonly previewed: string[] = [];
  readonly shared: string[] = [];

  preview = (uri: string): Promise<void> => Promise.try(() => void this.previewed.push(uri));

  share = (uri: string): Promise<void> => Promise.try(() => void this.shared.push(uri));
}
