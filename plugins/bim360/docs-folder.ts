import type { ApsClient } from './aps-client';
import type { DocsSettings } from './settings';

interface FolderPage {
  data?: { id: string; attributes: { displayName: string } }[];
  links: { next?: { href: string } };
}

interface TipVersion {
  data: { relationships: { storage: { data: { id: string } } } };
}

function createRelationship(type: string, id: string): object {
  return { data: { type, id } };
}

function createExtension(type: 'items' | 'versions'): object {
  return { type: `${type}:autodesk.bim360:File`, version: '1.0' };
}

/** One folder of BIM 360 Docs, through the Data Management API. */
export class DocsFolder {
  private readonly client: ApsClient;
  private readonly projectPath: string;
  private readonly folderId: string;

  constructor(client: ApsClient, settings: DocsSettings) {
    this.client = client;
    this.projectPath = `/data/v1/projects/${encodeURIComponent(settings.BIM360_PROJECT_ID)}`;
    this.folderId = settings.BIM360_FOLDER_ID;
  }

  /** Creates the file, or adds a version to it. */
  async uploadFile(name: string, text: string): Promise<void> {
    const itemId = await this.findItemId(name);
    const folder = createRelationship('folders', this.folderId);
    const storageId = await this.createResource('storage', {
      data: { type: 'objects', attributes: { name }, relationships: { target: folder } },
    });
    await this.client.uploadObject(storageId, text);

    const storage = createRelationship('objects', storageId);
    const version = { type: 'versions', attributes: { name, extension: createExtension('versions') } };
    if (itemId) {
      await this.createResource('versions', {
        data: { ...version, relationships: { item: createRelationship('items', itemId), storage } },
      });
      return;
    }
    await this.createResource('items', {
      data: {
        type: 'items',
        attributes: { displayName: name, extension: createExtension('items') },
        relationships: { tip: createRelationship('versions', '1'), parent: folder },
      },
      included: [{ ...version, id: '1', relationships: { storage } }],
    });
  }

  /** Returns the latest version. */
  async downloadFile(name: string): Promise<Uint8Array> {
    const itemId = await this.findItemId(name);
    if (!itemId) throw new Error(`The BIM 360 folder has no file named "${name}".`);
    const tip = await this.client.getJson<TipVersion>(
      `${this.projectPath}/items/${encodeURIComponent(itemId)}/tip`,
    );
    return this.client.downloadObject(tip.data.relationships.storage.data.id);
  }

  private async findItemId(name: string): Promise<string | undefined> {
    const contentsPath = `${this.projectPath}/folders/${encodeURIComponent(this.folderId)}/contents`;
    for (let pageNumber = 0; ; pageNumber++) {
      const query = new URLSearchParams({ 'filter[type]': 'items', 'page[number]': String(pageNumber) });
      const page = await this.client.getJson<FolderPage>(`${contentsPath}?${query}`);
      const item = page.data?.find(({ attributes }) => attributes.displayName === name);
      if (item || !page.links.next) return item?.id;
    }
  }

  /** Returns the id of the new resource. */
  private async createResource(collection: string, document: object): Promise<string> {
    const body = { jsonapi: { version: '1.0' }, ...document };
    const { data } = await this.client.postJson<{ data: { id: string } }>(
      `${this.projectPath}/${collection}`,
      'application/vnd.api+json',
      body,
    );
    return data.id;
  }
}
