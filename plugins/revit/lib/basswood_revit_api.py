"""Units, curves and transactions in Revit's terms."""

from pyrevit import DB

METRES_PER_FOOT = 0.3048


def convert_to_feet(metres):
    # type: (float) -> float
    return metres / METRES_PER_FOOT


def create_point(coordinates):
    # type: (Sequence[float]) -> DB.XYZ
    return DB.XYZ(*[convert_to_feet(metres) for metres in coordinates])


def append_polygon(curves, points):
    # type: (DB.CurveLoop | DB.CurveArray, list[DB.XYZ]) -> DB.CurveLoop | DB.CurveArray
    for start, end in zip(points, points[1:] + points[:1]):
        curves.Append(DB.Line.CreateBound(start, end))
    return curves


def list_elements(document, element_class):
    # type: (DB.Document, type) -> list[DB.Element]
    return list(DB.FilteredElementCollector(document).OfClass(element_class))


class FailureHandler(DB.IFailuresPreprocessor):
    """Volumes overlap by design, so Revit would otherwise show a dialog for most walls."""

    def PreprocessFailures(self, accessor):
        # type: (DB.FailuresAccessor) -> DB.FailureProcessingResult
        has_error = accessor.GetSeverity() == DB.FailureSeverity.Error
        accessor.DeleteAllWarnings()
        if has_error:
            return DB.FailureProcessingResult.ProceedWithRollBack
        return DB.FailureProcessingResult.Continue


class Transaction(object):
    """Commits on leaving a `with` block, or rolls back and raises."""

    def __init__(self, document):
        # type: (DB.Document) -> None
        self.transaction = DB.Transaction(document, "Basswood")

    def __enter__(self):
        # type: () -> None
        self.transaction.Start()
        options = self.transaction.GetFailureHandlingOptions()
        options = options.SetFailuresPreprocessor(FailureHandler()).SetClearAfterRollback(True)
        self.transaction.SetFailureHandlingOptions(options)

    def __exit__(self, error_type, error, traceback):
        # type: (type | None, Exception | None, object) -> None
        if error_type:
            self.transaction.RollBack()
        elif self.transaction.Commit() != DB.TransactionStatus.Committed:
            raise ValueError("Revit refused this shape.")
