export interface Evaluator {
  evaluate(request: unknown): Promise<object>;
  close?(): Promise<void>;
}
