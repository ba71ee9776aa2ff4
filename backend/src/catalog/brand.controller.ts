import { type Brand, brandSchema } from '@hoverbook/core/catalog/brand';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { BrandService } from './brand.service';

@Controller('brands')
export class BrandController {
  constructor(private readonly brands: BrandService) {}

  @Get()
  @Access('public')
  @Returns(200, createPageSchema(brandSchema))
  listBrands(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Brand>> {
    return this.brands.listBrands(query);
  }

  @Get(':id')
  @Access('public')
  @Returns(200, brandSchema)
  getBrand(@Param('id', { schema: contentIdSchema }) id: string): Promise<Brand> {
    return this.brands.getBrand(id);
  }
}
