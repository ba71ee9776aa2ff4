import { createPageSchema } from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { dependentGroupSchema } from '@hoverbook/core/editor/dependents';
import { recordSummarySchema } from '@hoverbook/core/editor/record-summaries';
import {
  INPUT_SCHEMAS,
  recordIdentitySchema,
  type RecordInputs,
  type RecordQuery,
  recordQuerySchema,
  type VersionQuery,
  versionQuerySchema,
} from '@hoverbook/core/editor/records';
import { isCreatable, type Resource } from '@hoverbook/core/editor/resources';
import {
  Body,
  Controller,
  Delete,
  Get,
  Inject,
  Param,
  Post,
  Put,
  Query,
  type Type,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, NewResourceId } from '../http/request-values';
import type { RecordStore } from './record-store';
import { RecordService } from './record.service';
import { RECORD_STORES } from './stores/record-stores';

const recordSchema = recordIdentitySchema
  .loose()
  .describe('The fields of the PUT request body, with the id and version of the record');

const RecordId = () => Param('id', { schema: contentIdSchema });

/** The editors' routes of one resource. */
export function createRecordController<Name extends Resource>(resource: Name): Type {
  const inputSchema = INPUT_SCHEMAS[resource];
  const Operation = (verb: string) => ApiOperation({ operationId: `editor-${verb}-${resource}` });

  @Controller()
  class RecordController {
    constructor(
      readonly records: RecordService,
      @Inject(RECORD_STORES[resource]) readonly store: RecordStore<RecordInputs[Name]>,
    ) {}

    @Get(`editor/${resource}`)
    @Access('editor')
    @Operation('list')
    @Returns(200, createPageSchema(recordSummarySchema))
    listSummaries(@Query({ schema: recordQuerySchema }) query: RecordQuery) {
      return this.store.listSummaries(query);
    }

    @Get(`editor/${resource}/:id`)
    @Access('editor')
    @Operation('get')
    @Returns(200, recordSchema)
    getRecord(@RecordId() id: string) {
      return this.records.getRecord({ store: this.store, id });
    }

    @Get(`editor/${resource}/:id/dependents`)
    @Access('editor')
    @Operation('list-dependents')
    @Returns(200, dependentGroupSchema.array())
    listDependents(@RecordId() id: string) {
      return this.records.listDependents({ store: this.store, id });
    }

    @Put(`${resource}/:id`)
    @Access('editor')
    @Operation('update')
    @Returns(200, recordSchema)
    updateRecord(
      @RecordId() id: string,
      @Query({ schema: versionQuerySchema }) query: VersionQuery,
      @Body({ schema: inputSchema }) input: RecordInputs[Name],
      @CurrentMember() editor: Member,
    ) {
      const write = { store: this.store, id, input, editorId: editor.id };
      return this.records.updateRecord({ ...write, expectedVersion: query.version });
    }

    @Delete(`${resource}/:id`)
    @Access('editor')
    @Operation('delete')
    @Returns(204)
    deleteRecord(
      @RecordId() id: string,
      @Query({ schema: versionQuerySchema }) query: VersionQuery,
    ) {
      return this.records.deleteRecord({ store: this.store, id, expectedVersion: query.version });
    }
  }

  @Controller()
  class CreatableRecordController extends RecordController {
    @Post(resource)
    @Access('editor')
    @Operation('create')
    @Returns(201, recordSchema)
    createRecord(
      @NewResourceId() id: string,
      @Body({ schema: inputSchema }) input: RecordInputs[Name],
      @CurrentMember() editor: Member,
    ) {
      return this.records.createRecord({ store: this.store, id, input, editorId: editor.id });
    }
  }

  return isCreatable(resource) ? CreatableRecordController : RecordController;
}
