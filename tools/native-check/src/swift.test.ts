import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { GLANCE_VERSION, GlanceSchema } from "@companion/core/glance/glance";

import { APP } from "./prebuild";
import { parseSwift, structsIn } from "./swift";

const TARGETS = join(APP, "targets");
const read = (file) => readFileSync(join(TARGETS, file), "utf8");

test("every Swift file of the watch parses, and a broken one does not", () => {
  const files = readdirSync(TARGETS, { recursive: true }).filter((file) =>
    file.endsWith(".swift"),
  );
  assert.notEqual(files.length, 0);
  assert.deepEqual(
    files.filter((file) => parseSwift(read(file)).hasError),
    [],
  );
  assert.ok(parseSwift("struct Broken { let name: }").hasError);
});

function shapeOfSchema(schema, name) {
  if (schema.wrapped) return { optional: shapeOfSchema(schema.wrapped, name) };
  if (schema.item) return [shapeOfSchema(schema.item, name)];
  if (schema.entries) return mapValues(schema.entries, shapeOfSchema);
  if (schema.type === "number" && name.endsWith("At")) return "Date";
  return { string: "String", literal: "Int" }[schema.type];
}

function shapeOfSwift(structs, type) {
  if (type.endsWith("?"))
    return { optional: shapeOfSwift(structs, type.slice(0, -1)) };
  if (type.startsWith("[")) return [shapeOfSwift(structs, type.slice(1, -1))];
  return structs[type]
    ? mapValues(structs[type], (field) => shapeOfSwift(structs, field))
    : type;
}

const mapValues = (object, map) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, map(value, key)]),
  );

test("the watch decodes the payload's own fields, types and version", () => {
  const source = read("_shared/Glance.swift");
  assert.deepEqual(
    shapeOfSwift(structsIn(source), "Glance"),
    shapeOfSchema(GlanceSchema),
  );
  assert.ok(source.includes(`knownVersion = ${GLANCE_VERSION}\n`));
  assert.ok(source.includes(".millisecondsSince1970"));
});
