import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { HEADER_HEIGHT } from './header.tsx';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** In pixels. The columns without one share the remaining width. */
  width?: number;
  align?: 'right';
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row, index: number) => string | number;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
}: DataTableProps<Row>): ReactNode {
  return (
    <Table
      aria-label={label}
      className="data-table"
      layout="fixed"
      highlightOnHover
      stickyHeader
      stickyHeaderOffset={HEADER_HEIGHT}
    >
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ header, width, align }, columnIndex) => (
            <Table.Th key={columnIndex} w={width} ta={align}>
              {header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row, rowIndex) => (
          <Table.Tr key={getRowKey(row, rowIndex)}>
            {columns.map(({ renderCell, align }, columnIndex) => (
              <Table.Td key={columnIndex} ta={align}>
                {renderCell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function TwoLineCell({ title, detail }: { title: ReactNode; detail: ReactNode }): ReactNode {
  return (
    <div className="user-text">
      <Text lh={1.3}>{title}</Text>
      <Text fz={13} lh={1.3} c="dimmed">
        {detail}
      </Text>
    </div>
  );
}
