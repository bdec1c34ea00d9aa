declare module 'flow-remove-types' {
  export default function removeFlowTypes(
    code: string,
    options: {all: boolean},
  ): {toString(): string};
}
